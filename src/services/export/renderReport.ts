import { escape } from 'es-toolkit';
import type { ProfileListItem } from '@/database/repositories/ProfileRepository';
import { formatDate } from '@/domain/dates';
import type { Athlete, Rep } from '@/domain/entities';
import { MODE_LABELS } from '@/domain/labels';
import { PEAK_POWER_DECREMENT_PCT } from '@/domain/profiles/trainingZone';
import { formatRepLoad } from '@/domain/results/historyText';
import { getInitials, joinDetails } from '@/domain/text';
import { calculateDecrementLoad } from '@/domain/training/load';
import type { Unit } from '@/domain/units';
import { renderProfileChart, renderProgressionCharts } from './reportCharts';
import { renderStyles, type ReportTheme } from './reportStyles';

/** The number of table rows that fit below the charts. */
const MAX_BEST_COUNT = 10;

interface Report {
  athlete: Athlete;
  /** Newest first. */
  profiles: ProfileListItem[];
  /** Newest first. */
  bests: Rep[];
  now: number;
}

function renderCard(title: string, contentHtml: string): string {
  return `<section class="card"><h2>${title}</h2>${contentHtml}</section>`;
}

function renderMetric(label: string, siValue: number | null, unit: Unit): string {
  const value =
    siValue === null
      ? '<b>–</b>'
      : `<b>${unit.formatNumber(siValue)}</b> <small>${unit.symbol}</small>`;
  return `<div><small>${label}</small><p>${value}</p></div>`;
}

function renderHeader({ athlete, now }: Report, { units }: ReportTheme): string {
  const details = joinDetails([
    athlete.bodyMassKg !== null && units.bodyMass.formatValue(athlete.bodyMassKg),
    athlete.birthYear !== null && `Born ${athlete.birthYear}`,
    `Report of ${formatDate(now)}`,
  ]);
  return `<header>
    <div class="avatar">${escape(getInitials(athlete.name))}</div>
    <div class="identity"><h1>${escape(athlete.name)}</h1><small>${details}</small></div>
    <div class="wordmark"><span>Tow</span>line</div>
  </header>`;
}

function renderProfiles(profiles: ProfileListItem[], theme: ReportTheme): string {
  const [latest] = profiles;
  if (!latest) {
    return `<div class="row">${renderCard('Latest profile', '<small>No profile yet.</small>')}</div>`;
  }
  const { speed, load, slope } = theme.units;
  const powerLoadKg =
    latest.l0 === null ? null : calculateDecrementLoad(latest.l0, PEAK_POWER_DECREMENT_PCT);
  const caption = `<small>${formatDate(latest.createdAt)} · R² ${latest.r2.toFixed(3)}</small>`;
  const warning = '<p class="warning">A run in the latest profile was corrected afterwards.</p>';
  return `<div class="row metrics">
      ${renderMetric('Max speed v0', latest.v0, speed)}
      ${renderMetric('Zero-speed load L0', latest.l0, load)}
      ${renderMetric(`Load at ${PEAK_POWER_DECREMENT_PCT}% decrement`, powerLoadKg, load)}
      ${renderMetric('Slope', latest.slope, slope)}
    </div>
    ${latest.hasCorrectedRep ? warning : ''}
    <div class="row">
      ${renderCard(`Latest profile ${caption}`, renderProfileChart(latest, theme))}
      ${renderCard('Progression', renderProgressionCharts(profiles, theme))}
    </div>`;
}

function renderBests(bests: Rep[], { units }: ReportTheme): string {
  if (bests.length === 0) return '<small>No results yet.</small>';
  const headings = ['Exercise', 'Mode', 'Load', 'Peak power', 'Peak speed', 'Date'];
  const rows = bests.slice(0, MAX_BEST_COUNT).map((rep) => {
    const cells = [
      escape(rep.exerciseName),
      MODE_LABELS[rep.mode],
      formatRepLoad(rep, units),
      units.power.formatValue(rep.peakPowerW),
      `<b>${units.speed.formatValue(rep.peakSpeedMs)}</b>`,
      formatDate(rep.recordedAt),
    ];
    return `<tr><td>${cells.join('</td><td>')}</td></tr>`;
  });
  const note = `<small>The ${MAX_BEST_COUNT} most recent of ${bests.length} bests.</small>`;
  return `<table><tr><th>${headings.join('</th><th>')}</th></tr>${rows.join('')}</table>
    ${bests.length > MAX_BEST_COUNT ? note : ''}`;
}

/** Returns an athlete's one-page report as an HTML document without external resources. */
export function renderReport(report: Report, theme: ReportTheme): string {
  return `<!DOCTYPE html><html lang="en">
    <head>
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${escape(report.athlete.name)}</title>
      <style>${renderStyles(theme)}</style>
    </head>
    <body>
      ${renderHeader(report, theme)}
      ${renderProfiles(report.profiles, theme)}
      <div class="row">${renderCard('All-time bests', renderBests(report.bests, theme))}</div>
    </body>
  </html>`;
}
