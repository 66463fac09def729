export abstract class MediaStorage {}
