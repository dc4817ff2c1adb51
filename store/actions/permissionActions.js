/** The last known status of each permission, shared by all screens and never stored. */
export function createPermissionActions({ get, set }) {
  function setPermissionStatus(serviceName, status) {
    set({ permissionStatuses: { ...get().permissionStatuses, [serviceName]: status } })
  }

  return { permissionStatuses: {}, setPermissionStatus }
}
