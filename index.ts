import '@/lib/sync/backgroundSync'
import 'expo-router/entry'
