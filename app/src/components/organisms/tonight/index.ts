export * from './BracketStep'
export * from './MoodStep'
export * from './ResultStep'
