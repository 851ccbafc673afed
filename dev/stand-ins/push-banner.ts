import type { PushMessage } from '@kardhara/core/ports/push-channel.ts'

const BANNER_STYLE = `
  position: fixed; top: 12px; right: 12px; z-index: 1000;
  display: grid; gap: 2px; width: min(366px, 100vw - 24px); padding: 12px 16px;
  border: 0; border-radius: 16px; background: #2b2b2e; color: white;
  font: 14px/1.4 system-ui; text-align: left; box-shadow: 0 8px 24px #0005; cursor: pointer`

/** Draws a push inside the page, where a browser test can tap it as it cannot a system notification. */
export function showPushBanner(message: PushMessage, onTap: () => void): void {
  const title = document.createElement('strong')
  title.textContent = message.title

  const banner = document.createElement('button')
  banner.dataset.testid = 'push'
  banner.style.cssText = BANNER_STYLE
  banner.append(title, ' ', message.body)
  banner.addEventListener('click', () => {
    banner.remove()
    onTap()
  })
  document.body.append(banner)
}
