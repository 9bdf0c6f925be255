const getDomain = (address: string): string => address.slice(address.lastIndexOf('@') + 1).toLowerCase()

/** `phone` is in E.164 form. */
export const formatGatewayAddress = (addressTemplate: string, phone: string): string =>
	addressTemplate.replace('{number}', phone.slice(1))

/** A gateway accepts many spellings of a number, so its whole domain and its subdomains count. */
export const isGatewayAddress = (addressTemplate: string | undefined, email: string): boolean =>
	addressTemplate !== undefined && `.${getDomain(email)}`.endsWith(`.${getDomain(addressTemplate)}`)
