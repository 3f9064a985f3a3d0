export async function readDeviceValue({ deviceState }, id) {
  return (await deviceState.getById(id))?.value ?? null;
}

export function saveDeviceValue({ deviceState }, id, value) {
  return deviceState.save({ id, value });
}
