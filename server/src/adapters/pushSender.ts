export interface PushResult {
  token: string;
  success: boolean;
}

export interface PushSender {
  send(tokens: string[], title: string, body: string): Promise<PushResult[]>;
}
