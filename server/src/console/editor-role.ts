import type { DataSource } from 'typeorm'

const ROLE_STATEMENTS = {
	grant: `INSERT INTO users (email, is_editor) VALUES ($1, true)
		ON CONFLICT (email) DO UPDATE SET is_editor = true WHERE NOT users.is_editor`,
	revoke: 'UPDATE users SET is_editor = false WHERE email = $1 AND is_editor'
}

/** Grants or revokes the role and returns whether it changed. A grant creates the account when there is none. */
export const setEditorRole = async (
	dataSource: DataSource,
	action: keyof typeof ROLE_STATEMENTS,
	email: string
): Promise<boolean> => {
	const auditEntries = await dataSource.query<unknown[]>(
		`WITH changed AS (${ROLE_STATEMENTS[action]} RETURNING id)
		INSERT INTO audit_entries (subject_user_id, action, resource, label_ar, label_en)
		SELECT id, $2, 'editors', $1, $1 FROM changed RETURNING id`,
		[email, action]
	)
	return auditEntries.length > 0
}
