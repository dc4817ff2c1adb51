import { useStore } from 'zustand'

import { Section } from './controls'
import { formatDeviceTime } from './deviceTime'

function NotificationItem({ notification: { title, body, fireAt }, status, timeZone, children }) {
  return (
    <div className='panel-item'>
      <small>
        {status} · {formatDeviceTime(fireAt, timeZone, 'd LLL yyyy, HH:mm')}
      </small>
      <strong dir='auto'>{title}</strong>
      <p dir='auto'>{body}</p>
      <div className='panel-buttons'>{children}</div>
    </div>
  )
}

export function NotificationsSection({ services: { device, notifications, simulator } }) {
  const scheduled = useStore(device, (state) => state.scheduledNotifications)
  const delivered = useStore(device, (state) => state.deliveredNotifications)
  const timeZone = useStore(device, (state) => state.timeZone)

  function tapFromColdStart(notification) {
    device.setState({
      coldStartNotification: notification,
      deliveredNotifications: delivered.filter((other) => other !== notification),
    })
    simulator.restartApp()
  }

  return (
    <Section title='Notifications'>
      {scheduled.length + delivered.length === 0 && <p className='panel-empty'>None scheduled</p>}
      {delivered.map((item) => (
        <NotificationItem key={item.id} notification={item} status='Delivered' timeZone={timeZone}>
          <button onClick={() => notifications.simulateTap(item.id)}>Tap</button>
          <button onClick={() => tapFromColdStart(item)}>Tap, app closed</button>
        </NotificationItem>
      ))}
      {scheduled.map((item) => (
        <NotificationItem key={item.id} notification={item} status='Scheduled' timeZone={timeZone}>
          <button onClick={() => notifications.simulateFire(item.id)}>Fire now</button>
        </NotificationItem>
      ))}
    </Section>
  )
}
