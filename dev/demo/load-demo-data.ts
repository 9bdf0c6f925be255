import type { DataSource } from 'typeorm'

export const loadDemoCatalogue: (dataSource: DataSource) => Promise<void> = () => Promise.resolve()
export const createTestLogins: (dataSource: DataSource) => Promise<void> = () => Promise.resolve()
