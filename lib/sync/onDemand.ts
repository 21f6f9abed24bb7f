// All that needs the municipalities. It is fetched as one, since Metro puts whatever two `import()`s share
// into the web page's first load.
export * as placeSearch from '@/lib/travel/placeSearch'
export { READERS } from './savedFeed'
