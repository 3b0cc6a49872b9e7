// Model-written corrections to GeoNames. Populations are rounded, and only rank the results.

/** Towns that carry their district's or a namesake's population, as [division, name, people]. */
export const POPULATIONS: [string, string, number][] = [
  ['IN.25', 'Kallakurichi', 52_000],
  ['IN.25', 'Teni', 94_000],
  ['IN.25', 'Tirunelveli', 474_000],
  ['IN.25', 'Ranipet', 51_000],
  ['IN.25', 'Ooty', 88_000],
  ['IN.25', 'Kumarapalayam', 72_000],
  ['IN.13', 'Kanayannur', 15_000],
  ['IN.21', 'Nowrangapur', 30_000],
  ['IN.10', 'Gorakhpur', 15_000],
];

/** Added when the sources lack them, as [division, name, lat, lng, people]. */
export const MISSING_TOWNS: [string, string, number, number, number][] = [
  ['CA.08', 'Scarborough', 43.772, -79.257, 630_000],
  ['GB.ENG', 'Wembley', 51.552, -0.297, 100_000],
  ['GB.ENG', 'East Ham', 51.533, 0.05, 76_000],
  ['GB.ENG', 'Ilford', 51.558, 0.073, 168_000],
  ['IN.02', 'Chittoor', 13.217, 79.1, 153_000],
  ['IN.25.602', 'Thiruverkadu', 13.072, 80.124, 63_000],
  ['IN.25.611', 'Gudalur', 11.503, 76.492, 50_000],
  ['IN.25.732', 'Tirupattur', 12.496, 78.568, 64_000],
  ['IN.25.622', 'Tiruppattur', 10.108, 78.598, 26_000],
  ['IN.25.614', 'Srirangam', 10.862, 78.69, 70_000],
  ['IN.25.620', 'Tiruvaiyaru', 10.884, 79.104, 16_000],
  ['IN.25.604', 'Kundrathur', 12.997, 80.097, 42_000],
  ['IN.25.604', 'Mangadu', 13.027, 80.111, 38_000],
  ['LK.38.41', 'Chavakachcheri', 9.658, 80.162, 16_000],
  ['LK.38.41', 'Kankesanturai', 9.815, 80.045, 5_000],
  ['LK.38.41', 'Chunnakam', 9.743, 80.026, 10_000],
  ['LK.38.41', 'Kayts', 9.697, 79.863, 5_000],
  ['LK.37.51', 'Kattankudy', 7.68, 81.728, 40_000],
  ['LK.37.51', 'Valaichchenai', 7.921, 81.53, 20_000],
  ['LK.37.52', 'Akkaraipattu', 7.218, 81.85, 31_000],
  ['LK.37.53', 'Mutur', 8.452, 81.267, 20_000],
  ['LK.37.53', 'Kinniya', 8.497, 81.183, 35_000],
  ['LK.29.21', 'Nawalapitiya', 7.054, 80.533, 13_000],
  ['LK.35.81', 'Bandarawela', 6.83, 80.988, 24_000],
];

/** Towns of India and Sri Lanka that GeoNames files under the wrong state, or under none. */
export const MISFILED: Record<string, string | undefined> = {
  Mahē: 'IN.22.636',
  Yanam: 'IN.22.634',
  Uthukkottai: 'IN.25.602',
  Pārassāla: 'IN.13',
  'Padaviya Divisional Secretariat': 'LK.30.71',
};
