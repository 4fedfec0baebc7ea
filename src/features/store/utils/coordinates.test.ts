import { parseCoordinates } from './coordinates';

it.each([
  '-31.92, 115.8055',
  '(-31.9200000, 115.8055000)',
  ' −31.92 115.8055 ',
  '-31,92, 115,8055',
  '-31.92，115.8055',
  '31.92000° S, 115.80550° E',
  '31,92000° S, 115,80550° E',
  `31°55'12.0"S 115°48'19.8"E`,
  '31°55′12″S 115°48′19.8″E',
  'https://maps.example/@-31.92,115.8055,17z',
  'https://maps.example/@-31.5,115.1,17z/data=!3d-31.92!4d115.8055',
  'https://maps.example/?ll=-31.92%2C115.8055',
])('parses %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ latitude: -31.92, longitude: 115.8055 });
});

it.each(['', '48 Harborne Street', '40,41', '115.8055, -31.92', '1.5, 181.0', '1.2.3 N, 4 E'])(
  'returns null for "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
