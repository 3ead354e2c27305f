/** Plays the rasteriser's web view, behind Expo's own bridge. The drawing itself is tested in a browser. */
import { Buffer } from 'node:buffer';

import { Component } from 'react';
import { Platform } from 'react-native';

import { fixture } from '../support/plans';

export const PICTURES = { jpg: fixture('imports/plain.jpg'), png: fixture('imports/transparent.png') };

/** Hears of each job and its input. If it throws, the view runs out of memory. */
export const rasteriser = jest.fn((_job: { kind: string }, _source: Buffer) => {});

export class WebView extends Component<Record<string, (event?: object) => unknown>> {
  private readonly callers: ((result: string) => void)[] = [];
  private lastOrderId = 0;

  injectJavaScript(script: string) {
    const { type, data } = JSON.parse(/\{"detail":.*\}/.exec(script)[0]).detail;
    if (type !== '$$props') this.callers[data.uid](data.result);
    else if (data.props.order.id !== this.lastOrderId) void this.perform(data.props.order);
  }

  private callApp(actionId: string, ...args: unknown[]) {
    return new Promise<string>((resolve) => {
      const message = { type: '$$native_action', data: { uid: this.callers.push(resolve) - 1, actionId, args } };
      setTimeout(() => this.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
    });
  }

  private async perform({ id, job, sourceBytes }) {
    this.lastOrderId = id;
    let source = Buffer.alloc(0);
    while (source.length < sourceBytes) {
      source = Buffer.concat([source, Buffer.from(await this.callApp('readSource', source.length), 'base64')]);
    }
    try {
      rasteriser(job, source);
    } catch {
      return this.props[Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']();
    }
    const picture = { base64: PICTURES[job.format ?? 'png'].toString('base64'), width: 400, height: 300 };
    await this.callApp('onAnswer', id, job.kind === 'count' ? { count: 1 } : picture);
  }

  render() {
    return null;
  }
}
