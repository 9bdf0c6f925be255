export abstract class StoreBilling {}
