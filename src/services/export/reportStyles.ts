import type { Units } from '@/domain/units';

type ReportColorName =
  | 'background'
  | 'surface'
  | 'border'
  | 'text'
  | 'secondaryText'
  | 'primaryFill'
  | 'warningText'
  | 'speed'
  | 'forceText';

export interface ReportTheme {
  units: Units;
  colors: Record<ReportColorName, string>;
}

/** Every row is limited to one line, so that the report's height fits one A4 page. */
export function renderStyles({ colors }: ReportTheme): string {
  return `
    @page { size: A4; margin: 0; }
    * { box-sizing: border-box; margin: 0; min-width: 0; }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { padding: 36px 40px 0; color: ${colors.text};
      font: 13px/18px Inter, -apple-system, Roboto, Arial, sans-serif; }
    header { display: flex; align-items: center; gap: 16px; }
    h1, td { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
    h1 { font-size: 24px; line-height: 32px; letter-spacing: -0.3px; }
    h2 { margin-bottom: 6px; font-size: 16px; line-height: 22px; }
    small, th { color: ${colors.secondaryText}; font-size: 12px; font-weight: 400; }
    svg { display: block; width: 100%; font-size: 11px; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed;
      font-variant-numeric: tabular-nums; }
    th, td { padding: 5px 0; text-align: right; }
    td { border-top: 1px solid ${colors.border}; }
    tr > :first-child { width: 31%; text-align: left; }
    .avatar { flex: none; width: 56px; border-radius: 50%; font-size: 21px; font-weight: 700;
      line-height: 56px; text-align: center; color: ${colors.surface};
      background: ${colors.primaryFill}; }
    .identity { flex: 1; }
    .wordmark { flex: none; font-size: 22px; font-weight: 700; letter-spacing: -0.6px; }
    .wordmark span { color: ${colors.primaryFill}; }
    .row { display: flex; gap: 14px; margin-top: 14px; }
    .row > * { flex: 1; }
    .metrics { padding: 12px 16px; border-radius: 12px; background: ${colors.background}; }
    .metrics b { font-size: 24px; line-height: 30px; }
    .card { padding: 14px 16px; border: 1px solid ${colors.border}; border-radius: 16px; }
    .warning { margin-top: 8px; color: ${colors.warningText}; }`;
}
