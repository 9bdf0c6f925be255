export * from './network.listeners'
export * from './network.slice'
