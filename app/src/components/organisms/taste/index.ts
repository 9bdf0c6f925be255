export * from './DeckCard'
export * from './TasteCard'
export * from './TasteCharts'
export * from './TasteProgress'
