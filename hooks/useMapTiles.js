import { useEffect, useState } from 'react'
import { useServices } from './useServices'

const TILE_TIMEOUT_MS = 8000

function useIsOnline() {
  const { network } = useServices()
  const [isOnline, setIsOnline] = useState(null)

  useEffect(() => {
    network.isOnline().then(setIsOnline)
    return network.addListener(setIsOnline)
  }, [network])

  return isOnline
}

/**
 * The map reports no tile errors, so tiles count as unavailable without an API key, without a
 * network, or from a timeout until `reportTilesLoaded` is called.
 */
export function useMapTiles() {
  const { hasApiKey } = useServices().map
  const isOnline = useIsOnline()
  const [tileStatus, setTileStatus] = useState('loading')
  const canLoadTiles = hasApiKey && isOnline === true

  useEffect(() => {
    if (!canLoadTiles || tileStatus !== 'loading') return
    const timeoutId = setTimeout(() => setTileStatus('timedOut'), TILE_TIMEOUT_MS)
    return () => clearTimeout(timeoutId)
  }, [canLoadTiles, tileStatus])

  return {
    canLoadTiles,
    isUnavailable: !hasApiKey || isOnline === false || tileStatus === 'timedOut',
    reportTilesLoaded: () => setTileStatus('loaded'),
  }
}
