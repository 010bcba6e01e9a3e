import { range } from 'es-toolkit';
import { layOutPanels } from './chartLayout';

const size = { width: 300, height: 384, fontSize: 12 };

function createAxis(max) {
  return { min: 0, max, ticks: range(max + 1).map((value) => ({ value, label: `${value} kg` })) };
}

it('divides the height between panels by their flex', () => {
  const yAxis = createAxis(2);
  const layout = layOutPanels([{ yAxis, flex: 2 }, { yAxis }], createAxis(2), size);
  expect(layout.map(({ plot }) => plot.bottom - plot.top)).toEqual([200, 100]);
});

it('omits x labels that would overlap', () => {
  const [{ plot }] = layOutPanels([{ yAxis: createAxis(2) }], createAxis(20), size);
  expect(plot.xTicks.map((tick) => tick.value)).toEqual([0, 4, 8, 12, 16, 20]);
});

it('keeps only the end labels of a dense y axis', () => {
  const [{ plot }] = layOutPanels([{ yAxis: createAxis(20) }], createAxis(2), size);
  expect(plot.yTicks.map((tick) => tick.value)).toEqual([0, 20]);
});
