import fc from 'fast-check';
import {createRowLayouts} from './rowLayouts';

test('rows lie end to end, whichever of them have been measured', () =>
  fc.assert(
    fc.property(
      fc.array(
        fc.record({
          type: fc.constantFrom('message', 'session'),
          height: fc.option(fc.nat(900)),
        }),
      ),
      samples => {
        const rows = samples.map(({type}, index) => ({type, id: `${index}`}));
        const layouts = createRowLayouts();
        layouts.layoutOf(rows, 0, 30);
        samples.forEach(
          ({height}, index) =>
            height !== null && layouts.measured(`${index}`, height),
        );

        let edge = 30;
        samples.forEach(({height}, index) => {
          const {offset, length} = layouts.layoutOf(rows, index, 30);
          expect(offset).toBe(edge);
          expect(height ? length === height : length > 0).toBe(true);
          edge += length;
        });
      },
    ),
    {seed: 2000},
  ));
