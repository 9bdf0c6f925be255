export * from './ExpertGate'
export * from './ExpertScoreForm'
export * from './ExpertSection'
export * from './ExpertSettingsForm'
