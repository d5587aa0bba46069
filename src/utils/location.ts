type OptionalCoordinates = { lat: number | null; lng: number | null };

export function formatLocation(coordinates: OptionalCoordinates | null): string {
  if (!coordinates || coordinates.lat === null || coordinates.lng === null)
    return 'Location not captured';
  return `Location ${coordinates.lat.toFixed(4)}, ${coordinates.lng.toFixed(4)}`;
}
