/** A JSI host object claims to have every property. Worklets passes such an object on uncopied. */
export function createHostObject(properties = {}) {
  return new Proxy(properties, { has: () => true });
}
