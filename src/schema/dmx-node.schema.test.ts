import '@/src/locales/i18n';
import { createNodeFormSchema } from './dmx-node.schema';

function parseAddress(address: string) {
  return createNodeFormSchema(['192.0.2.50']).safeParse({ address });
}

it('reads the commas of a decimal keypad as dots', () => {
  expect(parseAddress(' 192,0,2,7 ').data).toEqual({ address: '192.0.2.7' });
});

it.each(['', '192.0.2', '192.0.2.256', 'node.local'])('refuses "%s"', text => {
  expect(parseAddress(text).error?.issues[0].message).toContain('four numbers');
});

it('refuses an address that is already listed', () => {
  expect(parseAddress('192.0.2.50').error?.issues[0].message).toBe(
    'This node is already in the list.',
  );
});
