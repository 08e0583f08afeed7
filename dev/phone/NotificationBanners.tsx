import type { ReactElement } from 'react'
import { Image, Pressable, StyleSheet, Text, View } from 'react-native'

import appIcon from '../../src/assets/brand/favicon.png'
import { dismissThread, pressNotification, useNotificationTray } from './browser-notifier'

/** The system's notification banners, for a browser. */
export function NotificationBanners(): ReactElement {
  const notifications = useNotificationTray((state) => state.displayed)
  return (
    <View style={styles.stack}>
      {notifications.map((notification) => (
        <View key={notification.id} style={styles.banner}>
          <Pressable
            role="button"
            testID="system-notification"
            onPress={() => pressNotification(notification)}
            style={styles.content}
          >
            <Image aria-hidden source={appIcon} style={styles.icon} />
            <View style={styles.lines}>
              <Text style={styles.title}>{notification.title}</Text>
              <Text numberOfLines={2} style={styles.body}>
                {notification.body}
              </Text>
            </View>
          </Pressable>
          <Pressable
            role="button"
            aria-label="Dismiss notification"
            onPress={() => dismissThread(notification)}
            style={styles.dismiss}
          >
            <Text style={styles.title}>×</Text>
          </Pressable>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', top: 8, left: 8, right: 8, gap: 6, zIndex: 1 },
  banner: {
    flexDirection: 'row',
    borderRadius: 18,
    backgroundColor: '#f4f4f6',
    boxShadow: '0 6px 20px #00000059',
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12 },
  icon: { width: 36, height: 36, borderRadius: 8 },
  lines: { flex: 1 },
  title: { fontSize: 14, fontWeight: '600', color: '#17171a' },
  body: { fontSize: 14, color: '#3c3c43' },
  dismiss: { width: 44, alignItems: 'center', justifyContent: 'center' },
})
