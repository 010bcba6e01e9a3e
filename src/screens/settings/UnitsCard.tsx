import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import type { Option } from '@/components/forms/SegmentedControl';
import { PreferenceChoice } from './PreferenceChoice';

function createUnitOptions<UnitSymbol extends string>(
  ...symbols: UnitSymbol[]
): Option<UnitSymbol>[] {
  return symbols.map((symbol) => ({ value: symbol, label: symbol }));
}

export function UnitsCard(): ReactNode {
  return (
    <Card title="Units">
      <DividedList>
        <PreferenceChoice
          name="massUnit"
          title="Weight"
          icon="barbell"
          options={createUnitOptions('kg', 'lb')}
        />
        <PreferenceChoice
          name="speedUnit"
          title="Speed"
          icon="speedometer"
          options={createUnitOptions('m/s', 'km/h', 'mph')}
        />
        <PreferenceChoice
          name="distanceUnit"
          title="Distance"
          icon="flag"
          options={createUnitOptions('m', 'yd')}
        />
      </DividedList>
    </Card>
  );
}
