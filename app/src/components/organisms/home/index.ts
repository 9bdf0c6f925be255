export * from './TitleRail'
export * from './TonightHero'
