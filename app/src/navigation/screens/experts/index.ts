export * from './BlockedExpertsScreen'
export * from './ExpertScoreScreen'
export * from './ExpertSettingsScreen'
