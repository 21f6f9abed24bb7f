export { DrawnMap as RegionMap } from './DrawnMap'
