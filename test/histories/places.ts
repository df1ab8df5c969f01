export const BOULDER = { lat: 40, lon: -105 };
export const BERLIN = { lat: 52.52, lon: 13.405 };
export const PARIS = { lat: 48.8584, lon: 2.2945 };
export const ROME = { lat: 41.89, lon: 12.51 };
export const TROMSO = { lat: 69.65, lon: 18.96 };
export const TOKYO = { lat: 35.68, lon: 139.76 };
export const SYDNEY = { lat: -33.88, lon: 151.2 };

// Airports, by their codes.
export const HEL = { lat: 60.3172, lon: 24.9633 };
export const DXB = { lat: 25.2528, lon: 55.3644 };
export const NRT = { lat: 35.7647, lon: 140.3864 };
