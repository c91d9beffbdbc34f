/** Rounds to the server's grid of 0.1 degree, so that an exact position never leaves the device. */
export function roundCoordinates({ latitude, longitude }) {
  return { latitude: Number(latitude.toFixed(1)), longitude: Number(longitude.toFixed(1)) };
}
