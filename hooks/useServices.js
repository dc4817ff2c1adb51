import { createContext, useContext } from 'react'

export const ServicesContext = createContext(null)

/** Everything that touches the device: the adapters of services/, or the fakes of dev/. */
export function useServices() {
  return useContext(ServicesContext)
}
