import { snakeCase } from 'es-toolkit/string'
import { DefaultNamingStrategy } from 'typeorm'

export class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
	override columnName(propertyName: string, customName: string | undefined): string {
		return customName ?? snakeCase(propertyName)
	}
}
