/** @typedef {import('./schema').components['schemas']['CityRead']} City */

/** @returns {Promise<import('./schema').components['schemas']['WeatherRead']>} */
export async function fetchWeather(client, coordinates) {
  return (await client.get('/weather', { params: coordinates })).data;
}

/** @returns {Promise<City[]>} */
export async function searchCities(client, query, signal) {
  return (await client.get('/cities', { params: { query }, signal })).data.items;
}

/** @returns {Promise<City>} */
export async function fetchNearestCity(client, coordinates) {
  return (await client.get('/cities/nearest', { params: coordinates })).data;
}
