/** Dispatched on the top window, with the services as `detail`, each time that the app starts. */
export const SERVICES_EVENT = 'moonrim-services'
