import serverCatalogue from '../../server/thirdhalf/web_pages/sports.json';
import catalogue from './sports.json';
import { getSportStyle } from './sportStyles';

it('matches a typed sport whatever its case and outer spaces', () => {
  expect(getSportStyle(' PADEL ').color).toBe('#1456D9');
});

it('gives a custom sport the neutral style', () => {
  expect(getSportStyle('Pétanque').icon).toBe('whistle');
});

it("equals the server's copy, which `npm run generate` writes", () => {
  expect(serverCatalogue).toEqual(catalogue);
});
