import { render } from '@testing-library/react-native';
import NativeMapView from 'react-native-maps';

import { MapView } from './MapView';

jest.mock('react-native-maps', () => jest.fn(() => null));

it('is a static map without onCenterChange', () => {
  render(<MapView lat={60.17} lon={24.94} />);

  expect(NativeMapView.mock.lastCall[0]).toMatchObject({
    region: { latitude: 60.17, longitude: 24.94 },
    liteMode: true,
    scrollEnabled: false,
  });
});

it('reports its centre after a drag', () => {
  const onCenterChange = jest.fn();
  render(<MapView lat={60.17} lon={24.94} onCenterChange={onCenterChange} />);

  NativeMapView.mock.lastCall[0].onRegionChangeComplete({ latitude: 60.2, longitude: 25 });

  expect(onCenterChange).toHaveBeenCalledWith({ lat: 60.2, lon: 25 });
});
