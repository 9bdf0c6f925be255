export * from './ArrivalList'
export * from './CinemaCard'
export * from './FilterChips'
