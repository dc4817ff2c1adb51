import { useStore } from 'zustand'

import { downloadFile, getFileName } from '../browser/download'
import { Section } from './controls'

function OutputItem({ destination, item }) {
  return (
    <div className='panel-item'>
      <small>{destination}</small>
      {item.bytes ? (
        <button onClick={() => downloadFile(item)}>{getFileName(item.uri)}</button>
      ) : (
        <p dir='auto'>{item.text}</p>
      )}
    </div>
  )
}

/** What the app has handed to the share sheet and the photo library since it started. */
export function OutputSection({ device }) {
  const sharedItems = useStore(device, (state) => state.sharedItems)
  const savedPhotos = useStore(device, (state) => state.savedPhotos)
  return (
    <Section title='Shared and saved'>
      {sharedItems.length + savedPhotos.length === 0 && <p className='panel-empty'>Nothing yet</p>}
      {sharedItems.map((item, index) => (
        <OutputItem key={index} destination='Share sheet' item={item} />
      ))}
      {savedPhotos.map((item, index) => (
        <OutputItem key={index} destination='Photos' item={item} />
      ))}
    </Section>
  )
}
