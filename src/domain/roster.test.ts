import { assert, property, string } from 'fast-check';
import { findDuplicates, parseRoster } from './roster';

function parseAthlete(text: string) {
  const { athletes, errors } = parseRoster(text);
  expect(errors).toEqual([]);
  return athletes[0]!;
}

describe('layout', () => {
  test.each([
    ['commas', 'Name,Weight,Birth year\nZoë Núñez,64.5,2010\nJo Lind,79,2004'],
    ['semicolons', 'Name;Weight;Birth year\nZoë Núñez;64,5;2010\nJo Lind;79.0;2004'],
    ['tabs', 'Name\tMass\tBorn\nZoë Núñez\t64,5\t2010\nJo Lind\t79\t2004\n'],
    ['quoted numbers', 'Name,Weight,YOB\n"Zoë Núñez","64,5","2010"\nJo Lind, "79",2004'],
    ['a byte-order mark', '\uFEFF"Name",Weight,YOB\nZoë Núñez,64.5,2010\nJo Lind,79,2004'],
    ['mixed line endings', 'Name,Weight,YOB\r\nZoë Núñez,64.5,2010\nJo Lind,79,2004\r'],
    ['blank rows', '\nName,Weight,YOB\n,,\nZoë Núñez,64.5,2010\n \nJo Lind,79,2004\n\n'],
    ['a title', 'Squad, winter\nAthlete\nName;Mass;YOB\nZoë Núñez;64,5;2010\nJo Lind;79;2004'],
    ['any heading case', ' NAME ,body_mass_kg,BirthYear\nZoë Núñez,64.5,2010\nJo Lind,79,2004'],
    ['split names', 'Last name,First name,Mass,YOB\nNúñez,Zoë,64.5,2010\nLind,Jo,79,2004'],
    ['name and surname', 'Name,Surname,Mass,YOB\nZoë,Núñez,64.5,2010\nJo,Lind,79,2004'],
    ['decomposed accents', 'Name,Mass,YOB\nZoë Núñez,64.5,2010\nJo Lind,79,2004'.normalize('NFD')],
    ['a repeated header', 'Name,Mass,YOB\nZoë Núñez,64.5,2010\nName,Mass,YOB\nJo Lind,79,2004'],
    ['trailing commas', 'Name,Mass,YOB\nZoë Núñez,64.5,2010,\nJo Lind,79,2004,'],
    ['a separator row', 'Name,Mass,YOB\n-----\nZoë Núñez,64.5,2010\nJo Lind,79,2004'],
    ['a totals row', 'Name,Mass,YOB\nZoë Núñez,64.5,2010\nJo Lind,79,2004\nAverage,71.75,2007'],
  ])('reads a roster with %s', (_, text) => {
    expect(parseRoster(text)).toMatchObject({
      athletes: [
        { name: 'Zoë Núñez', bodyMassKg: 64.5, birthYear: 2010 },
        { name: 'Jo Lind', bodyMassKg: 79, birthYear: 2004 },
      ],
      errors: [],
    });
  });

  test('keeps the comma of a name in a single column', () => {
    expect(parseAthlete('Name\nOkafor, Amara').name).toBe('Okafor, Amara');
  });

  test('keeps a name that resembles a missing-value marker', () => {
    expect(parseAthlete('First name,Last name\nNa,Li').name).toBe('Na Li');
  });

  test('lists the headings that it does not import', () => {
    expect(parseRoster('Name,Shirt,,Weight (st)\nJo,7,,12').ignoredHeadings).toEqual([
      'Shirt',
      'Weight (st)',
    ]);
  });

  test('gives an athlete or an error for any text', () => {
    assert(
      property(string({ unit: 'binary-ascii' }), (text) => {
        const { athletes, errors } = parseRoster(`Name,Weight\n${text}`);
        expect(athletes.length + errors.length).toBeGreaterThan(0);
      }),
      { seed: 1 },
    );
  });
});

describe('cells', () => {
  test.each([
    ['Body mass (lb)', '176.4', 80.01],
    ['Weight in pounds', '176,4', 80.01],
    ['Weight (kg)', '176.4 lbs', 80.01],
    ['Weight (lb)', '80kg', 80],
  ])('reads "%s" of "%s" as %d kg', (heading, cell, expectedKg) => {
    expect(parseRoster(`Name;${heading}\nJo;${cell}`)).toMatchObject({
      athletes: [{ bodyMassKg: expect.closeTo(expectedKg, 2) }],
      isMassUnitAssumed: false,
    });
  });

  test('takes the unit from a units row below the header', () => {
    expect(parseAthlete('Name,Weight\n,(lb)\nJo,176.4').bodyMassKg).toBeCloseTo(80.01, 2);
  });

  test('reads an unlabelled weight in the default unit and flags the assumption', () => {
    expect(parseRoster('Name,Weight\nJo,176.4', 'lb')).toMatchObject({
      athletes: [{ bodyMassKg: expect.closeTo(80.01, 2) }],
      isMassUnitAssumed: true,
    });
  });

  test.each(['', ' ', '-', 'N/A', '?'])('reads a body mass of "%s" as missing', (cell) => {
    expect(parseAthlete(`Name,Weight\nJo,${cell}`).bodyMassKg).toBeNull();
  });

  test.each([
    ['Height', '180', 180],
    ['Height', '1,80', 180],
    ['Height', '71', 180.34],
    ['Height', '5\'11"', 180.34],
    ['Height', '6 ft', 182.88],
    ['Height (in)', '71', 180.34],
    ['Height (m)', '180 cm', 180],
  ])('reads "%s" of %s as %d cm', (heading, cell, expectedCm) => {
    expect(parseAthlete(`Name;${heading}\nJo;${cell}`).heightCm).toBeCloseTo(expectedCm, 2);
  });

  test.each([
    '2008-03-14',
    '14/03/2008',
    '3/14/2008 0:00',
    '14 Mar 2008',
    '20080314',
    '2008.0',
    '2,008',
  ])('reads the birth year of %s', (cell) => {
    expect(parseAthlete(`Name;Date of birth\nJo;${cell}`).birthYear).toBe(2008);
  });

  test('splits groups and tags without repeats', () => {
    expect(parseAthlete('Name,Group,Tags\nJo,Sprinters,"U18, Relay; u18"')).toMatchObject({
      groupNames: ['Sprinters'],
      tagLabels: ['U18', 'Relay'],
    });
  });
});

describe('errors', () => {
  test.each([
    ['Mei,heavy,2008', 'Weight is “heavy”. Enter a number from 15 to 250 kg.'],
    ['Mei,640,2008', 'Weight is “640”. Enter a number from 15 to 250 kg.'],
    ['Mei,54,08/03/12', 'Born is “08/03/12”. Write the year with four digits'],
    ['Mei,54,5,2008', 'more cells than headings'],
    [',54,2008', 'The name is missing.'],
    [`${'M'.repeat(201)},54,2008`, 'Use at most 200 characters.'],
  ])('reports invalid row %# by number and keeps the other rows', (row, expectedMessage) => {
    expect(parseRoster(`Name,Weight,Born\n\n${row}\nJo,79,2004`)).toMatchObject({
      athletes: [{ name: 'Jo' }],
      errors: [{ rowNumber: 3, message: expect.stringContaining(expectedMessage) }],
    });
  });

  test.each([
    ['Windows-1252', Buffer.from('Name\nZoë', 'latin1').toString(), 'Save it as “CSV UTF-8”'],
    ['UTF-16', Buffer.from('Name\nJo', 'utf16le').toString(), 'Save it as “CSV UTF-8”'],
    ['a workbook', 'PK\u0003\u0004\u0014\0', 'Excel or Numbers workbook'],
    ['an empty file', ' \n', 'empty'],
    ['a header alone', 'Name,Weight\n', 'no athletes'],
    ['rows without a header', 'Jo,79\nMei,54', 'No name column'],
    ['two weight columns', 'Name,Weight,Mass\nJo,79,81', '“Weight” and “Mass”'],
    ['an unclosed quote', 'Name,Weight\nJo,79\n"Mei,54\nLi,60', 'Row 3 has a stray quotation'],
    ['5,001 rows', `Name\n${'Jo\n'.repeat(5001)}`, 'at most 5,000 rows'],
    ['more than 2 MB', `Name\n${'x'.repeat(2 * 1024 * 1024)}`, 'larger than 2 MB'],
  ])('refuses %s and names the cause', (_, text, expectedMessage) => {
    expect(parseRoster(text)).toMatchObject({
      athletes: [],
      errors: [{ rowNumber: null, message: expect.stringContaining(expectedMessage) }],
    });
  });

  test('does not read an unquoted 65,5 before an empty cell as 65', () => {
    expect(parseRoster('Name,Weight,Notes\nJo,65,5,')).toMatchObject({
      athletes: [],
      errors: [{ rowNumber: 2 }],
    });
  });

  test('accepts 5,000 rows', () => {
    expect(parseRoster(`Name\n${'Jo\n'.repeat(5000)}`).athletes).toHaveLength(5000);
  });
});

describe('findDuplicates', () => {
  test('matches a stored athlete regardless of case and accents', () => {
    const { athletes } = parseRoster('Name,Born\nZOE  NUNEZ,2010');
    const duplicates = findDuplicates(athletes, [{ name: 'Zoë Núñez', birthYear: null }]);

    expect([...duplicates]).toEqual([[2, { type: 'stored' }]]);
  });

  test('points a repeated row to its first occurrence', () => {
    const { athletes } = parseRoster('Name,Born\nJo,2004\nMei,2008\nJo,');

    expect([...findDuplicates(athletes, [])]).toEqual([[4, { type: 'row', rowNumber: 2 }]]);
  });

  test('keeps namesakes with different birth years apart', () => {
    const { athletes } = parseRoster('Name,Born\nJo,2004\nJo,2009');

    expect(findDuplicates(athletes, [{ name: 'Jo', birthYear: 1999 }]).size).toBe(0);
  });
});
