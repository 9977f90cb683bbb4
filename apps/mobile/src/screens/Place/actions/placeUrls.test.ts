import { buildPhoneUrl, buildRideUrl, buildRouteUrls, hasRidePlaceholder } from './placeUrls';

const destination = { lat: 35.725, lng: 51.407, name: 'Narenj', address: '18 Fathi St' };
const specialNames = ['Tea & Cake', 'Gym #1', 'Pars (West)', 'کافه‌ی نادری', '100% {lat} $&'];

describe('buildRouteUrls', () => {
  it('prefers navigation to geo: on Android', () => {
    expect(buildRouteUrls('android', destination)).toEqual([
      'google.navigation:q=35.725,51.407',
      'geo:35.725,51.407?q=35.725,51.407(Narenj)',
    ]);
  });

  it('opens Apple Maps on iOS', () => {
    expect(buildRouteUrls('ios', destination)).toEqual([
      'https://maps.apple.com/?daddr=35.725,51.407',
    ]);
  });

  it.each(specialNames)('keeps the name %s in the geo: label', name => {
    const geoUrl = buildRouteUrls('android', { ...destination, name })[1];

    const label = geoUrl?.match(/\(([^()&#]*)\)$/)?.[1];
    expect(decodeURIComponent(String(label))).toBe(name);
  });
});

describe('buildRideUrl', () => {
  it('fills every placeholder', () => {
    expect(buildRideUrl('ride://go?to={lat},{lng}&n={name}&a={address}', destination)).toBe(
      'ride://go?to=35.725,51.407&n=Narenj&a=18%20Fathi%20St',
    );
  });

  it('encodes the brackets of the template', () => {
    expect(buildRideUrl('ride://go?to[lat]={lat}', destination)).toBe(
      'ride://go?to%5Blat%5D=35.725',
    );
  });

  it.each(specialNames)('keeps the name %s in its parameter', name => {
    const url = buildRideUrl('ride://go?to[name]={name}&lat={lat}', { ...destination, name });

    expect(new URL(url).searchParams.get('to[name]')).toBe(name);
  });
});

it.each([
  ['https://app.snapp.taxi/', false],
  ['ride://go?to={address}', true],
])('hasRidePlaceholder(%s) is %s', (urlTemplate, expected) => {
  expect(hasRidePlaceholder(urlTemplate)).toBe(expected);
});

it('removes direction marks and spaces from a tel: URL', () => {
  expect(buildPhoneUrl('\u2066+98 21 5550 0142\u2069')).toBe('tel:+982155500142');
});
