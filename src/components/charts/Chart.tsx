import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { G, Line, Svg } from 'react-native-svg';
import type { ColorName } from '@/constants/colors';
import type { Axis } from '@/domain/charts/axes';
import { useColors } from '../theme';
import { LABEL_GAP, layOutPanels, type PanelSize, type Plot } from './chartLayout';
import { ChartText, useChartFontSize } from './ChartText';

export interface ChartPanel extends PanelSize {
  /** The label of the y axis, with its unit. */
  title: string;
  /** The series' colour, which makes the title its legend. */
  titleColor?: ColorName;
  renderMarks: (plot: Plot) => ReactNode;
}

interface ChartProps {
  /** What a screen reader says instead of the picture. */
  label: string;
  xAxis: Axis;
  panels: ChartPanel[];
  /** Renders views above the picture, given each panel's plot. */
  renderOverlay?: (plots: Plot[]) => ReactNode;
}

interface PanelFrameProps {
  panel: ChartPanel;
  plot: Plot;
  hasXLabels: boolean;
}

function PanelFrame({ panel, plot, hasXLabels }: PanelFrameProps): ReactNode {
  const colors = useColors();
  const textOffset = LABEL_GAP + useChartFontSize() / 2;
  const { left, right, top, bottom, xScale, yScale } = plot;
  return (
    <G>
      <ChartText x={left} y={top - textOffset} color={panel.titleColor} isBold={!!panel.titleColor}>
        {panel.title}
      </ChartText>
      {plot.yTicks.map(({ value, label }) => (
        <G key={value}>
          <Line x1={left} x2={right} y1={yScale(value)} y2={yScale(value)} stroke={colors.border} />
          <ChartText x={left - LABEL_GAP} y={yScale(value)} anchor="end">
            {label}
          </ChartText>
        </G>
      ))}
      {hasXLabels &&
        plot.xTicks.map(({ value, label }) => (
          <ChartText key={value} x={xScale(value)} y={bottom + textOffset + 2} anchor="middle">
            {label}
          </ChartText>
        ))}
      {panel.renderMarks(plot)}
    </G>
  );
}

/** Stacked panels with labelled axes over one x axis. It fills the size that its parent gives. */
export function Chart({ label, xAxis, panels, renderOverlay }: ChartProps): ReactNode {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const fontSize = useChartFontSize();
  const layout = size?.width ? layOutPanels(panels, xAxis, { ...size, fontSize }) : [];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={styles.chart}
    >
      <Svg width={size?.width} height={size?.height} style={styles.picture}>
        {layout.map(({ panel, plot }, index) => (
          <PanelFrame
            key={panel.title}
            panel={panel}
            plot={plot}
            hasXLabels={index === layout.length - 1}
          />
        ))}
      </Svg>
      {renderOverlay?.(layout.map(({ plot }) => plot))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, alignSelf: 'stretch', minHeight: 160 },
  // Out of the flow, so that the last measured size cannot keep the chart from shrinking.
  picture: { position: 'absolute' },
});
