export * from './titles'
