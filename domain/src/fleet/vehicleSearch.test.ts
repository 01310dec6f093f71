import { findDuplicateVehicle, matchesVehicleQuery } from './vehicleSearch';

const vehicle = {
  make: 'Scania',
  model: 'R 450',
  plate: 'AB 12 345',
  vin: null,
  customerName: 'Nordvej Anlæg',
};

it.each(['', 'ab12345', 'AB-12 345', 'r450 SCANIA', 'ANLÆG'])('matches the query %j', (query) => {
  expect(matchesVehicleQuery(vehicle, query)).toBe(true);
});

it('needs every word of the query', () => {
  expect(matchesVehicleQuery(vehicle, 'scania volvo')).toBe(false);
});

it('does not take two missing VINs for duplicates', () => {
  expect(findDuplicateVehicle([vehicle], 'vin', ' ')).toBeUndefined();
});
