export * from '@/lib/storage/language'
