import { serverUrlSchema } from './accounts';

it.each([
  [' Stock.Example.com/ ', 'https://stock.example.com'],
  ['HTTP://localhost:8000', 'http://localhost:8000'],
  ['https://example.com/Vitrine/', 'https://example.com/Vitrine'],
])('reads the server address "%s" as %s', (text, expected) => {
  expect(serverUrlSchema.parse(text)).toBe(expected);
});

it.each(['', 'my shop', 'ftp://example.com'])('refuses the server address "%s"', text => {
  expect(serverUrlSchema.safeParse(text).success).toBe(false);
});
