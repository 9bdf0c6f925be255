export { createDemoOffers } from './offers.ts'
export { createDemoShowtimes } from './showtimes.ts'
