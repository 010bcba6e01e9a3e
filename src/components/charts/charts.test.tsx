import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Circle, Path, Text } from 'react-native-svg';
import { fitProfile } from '@/domain/profile';
import { createUnits, METRIC_PREFERENCES } from '@/domain/units';
import { buildProfile } from '@tests/support/factories';
import { ChartLine } from './marks';
import { ProfileChart } from './ProfileChart';
import { ProgressionChart } from './ProgressionChart';
import { TraceChart } from './TraceChart';

const SIZE = 400;
const units = createUnits(METRIC_PREFERENCES);
const profile = buildProfile();

function renderChart(chart) {
  render(chart);
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: SIZE, height: SIZE } },
  });
}

function listProps(type) {
  return screen.UNSAFE_queryAllByType(type).map((element) => element.props);
}

function listOutOfBoundsCoordinates() {
  const circleCoordinates = listProps(Circle).flatMap(({ cx, cy }) => [cx, cy]);
  const pathCoordinates = listProps(Path).flatMap(({ d }) => d.split(/[MLZ,]/).map(Number));
  return [...circleCoordinates, ...pathCoordinates].filter(
    (value) => !(value >= 0 && value <= SIZE),
  );
}

it.each([0, 1, 200])('draws a profile of %d runs within its bounds', (runCount) => {
  const points = range(runCount).map((index) => ({
    loadKg: index / 4,
    peakSpeedMs: 9 - index / 40,
  }));
  renderChart(<ProfileChart points={points} fit={fitProfile(points)} units={units} />);
  expect(listProps(Circle)).toHaveLength(runCount);
  expect(listOutOfBoundsCoordinates()).toEqual([]);
});

it.each([0, 1, 200])('draws a progression of %d profiles within its bounds', (profileCount) => {
  const profiles = range(profileCount).map((index) =>
    buildProfile({ createdAt: new Date(2026, 0, index).toISOString(), v0: 8 + index / 200 }),
  );
  renderChart(<ProgressionChart profiles={profiles} units={units} />);
  expect(listProps(ChartLine)[0].points).toHaveLength(profileCount);
  expect(listOutOfBoundsCoordinates()).toEqual([]);
});

it('dashes the profile from the heaviest run to L0', () => {
  renderChart(<ProfileChart points={profile.points} fit={profile} units={units} />);
  const dashedLine = listProps(ChartLine).find(({ pattern }) => pattern === 'dashed');
  expect(dashedLine.points).toEqual([
    { x: 20, y: 7 },
    { x: 90, y: 0 },
  ]);
});

it('labels the prescription in the chosen unit', () => {
  const pounds = createUnits({ ...METRIC_PREFERENCES, massUnit: 'lb' });
  const prescription = { decrementPct: 50, loadKg: 45 };
  renderChart(
    <ProfileChart
      points={profile.points}
      fit={profile}
      prescription={prescription}
      units={pounds}
    />,
  );
  expect(listProps(Text).map(({ children }) => children)).toContain('50% · 99.2 lb');
});

it('leaves a profile without L0 out of the L0 line', () => {
  renderChart(<ProgressionChart profiles={[profile, buildProfile({ l0: null })]} units={units} />);
  expect(listProps(ChartLine).map(({ points }) => points.length)).toEqual([2, 1]);
});

it('shows the values of both reps under the finger', async () => {
  const trace = {
    timeS: [0, 1, 2],
    speedMs: [0, 5, 8],
    forceN: [90, 80, 70],
    powerW: [0, 400, 560],
  };
  renderChart(
    <TraceChart trace={trace} comparedTrace={{ ...trace, speedMs: [0, 4, 7.5] }} units={units} />,
  );
  // The detector takes over the measured chart's gesture callbacks in a microtask.
  await act(() => Promise.resolve());
  act(() =>
    fireGestureHandler(getByGestureTestId('trace-drag'), [{ state: State.ACTIVE, x: SIZE }]),
  );
  expect(screen.getByRole('img')).toHaveTextContent(/8\.00 m\/svs 7\.50.*2\.00 s/);
});
