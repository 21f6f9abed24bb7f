import '@/lib/refresh/backgroundSync'
import 'expo-router/entry'
