import { Body, Controller, Delete, Get, Param, Post, Put, Query, type Type } from '@nestjs/common'
import {
	createRecordListSchema,
	type IdParams,
	idParamsSchema,
	type RecordList,
	type RecordVersion,
	recordVersionSchema
} from '@sahra/contract'
import { pascalCase } from 'es-toolkit/string'
import { type AuthenticatedUser, CurrentUser } from '../../http/api-request.ts'
import { Endpoint } from '../../http/endpoint.decorator.ts'
import { createListQuerySchema, type ListQuery } from './list-query.ts'
import { RecordReader } from './record-reader.ts'
import { RecordWriter } from './record-writer.ts'
import type { ResourceDefinition, ResourceRow } from './resource-definition.ts'

/** Creates the list, get, create, update and delete routes of `resource`. */
export const createResourceController = <Row extends ResourceRow, Input>(
	resource: ResourceDefinition<Row, Input>
): Type => {
	const { name, inputSchema, recordSchema } = resource

	@Controller(`console/api/${name}`)
	class ResourceController {
		constructor(
			private readonly reader: RecordReader,
			private readonly writer: RecordWriter
		) {}

		@Get()
		@Endpoint({ access: 'editor', summary: `List ${name}`, response: createRecordListSchema(recordSchema) })
		listRecords(@Query({ schema: createListQuerySchema(resource) }) query: ListQuery): Promise<RecordList<Row>> {
			return this.reader.listRecords(resource, query)
		}

		@Get(':id')
		@Endpoint({ access: 'editor', summary: `One of the ${name}`, response: recordSchema })
		getRecord(@Param({ schema: idParamsSchema }) { id }: IdParams): Promise<Row> {
			return this.reader.getRecord(resource, id)
		}

		@Post()
		@Endpoint({ access: 'editor', summary: `Add to the ${name}`, response: recordSchema })
		createRecord(@CurrentUser() editor: AuthenticatedUser, @Body({ schema: inputSchema }) input: Input): Promise<Row> {
			return this.writer.createRecord(resource, editor.id, input)
		}

		@Put(':id')
		@Endpoint({ access: 'editor', summary: `Replace one of the ${name}, at its version`, response: recordSchema })
		updateRecord(
			@CurrentUser() editor: AuthenticatedUser,
			@Param({ schema: idParamsSchema }) { id }: IdParams,
			@Query({ schema: recordVersionSchema }) { version }: RecordVersion,
			@Body({ schema: inputSchema }) input: Input
		): Promise<Row> {
			return this.writer.updateRecord(resource, { editorId: editor.id, id, version }, input)
		}

		@Delete(':id')
		@Endpoint({ access: 'editor', summary: `Remove one of the ${name}, at its version` })
		deleteRecord(
			@CurrentUser() editor: AuthenticatedUser,
			@Param({ schema: idParamsSchema }) { id }: IdParams,
			@Query({ schema: recordVersionSchema }) { version }: RecordVersion
		): Promise<void> {
			return this.writer.deleteRecord(resource, { editorId: editor.id, id, version })
		}
	}

	// OpenAPI operation ids are derived from the class name and must be unique.
	return Object.defineProperty(ResourceController, 'name', { value: `Console${pascalCase(name)}Controller` })
}
