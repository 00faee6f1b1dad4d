import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withAppDelegate,
  withMainActivity,
  withPlugins,
} from 'expo/config-plugins';

interface Insertion {
  tag: string;
  anchor: RegExp;
  code: string;
}

/** Inserts `code` above the first line that matches `anchor`, and throws if none does. */
function insertCode(source: string, { tag, anchor, code }: Insertion): string {
  const options = { src: source, newSrc: code, tag, anchor, offset: 0, comment: '  //' };
  return CodeGenerator.mergeContents(options).contents;
}

function withIosShortcutLinks(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = insertCode(modConfig.modResults.contents, {
      tag: 'shortcut-links',
      anchor: /\/\/ Linking API/,
      code: String.raw`
  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    let token = shortcutItem.userInfo?["token"] as? String ?? ""
    let pressedAtMs = Int(Date().timeIntervalSince1970 * 1000)
    let link = "${config.scheme}://shortcut?id=\(shortcutItem.type)&token=\(token)&pressedAtMs=\(pressedAtMs)"
    if let url = URL(string: link) {
      _ = self.application(application, open: url, options: [:])
    }
    completionHandler(true)
  }
`,
    });
    return modConfig;
  });
}

function withAndroidShortcutLinks(config: ExpoConfig): ExpoConfig {
  return withMainActivity(config, (modConfig) => {
    const file = modConfig.modResults;
    const imports = [
      'android.content.Intent',
      'android.net.Uri',
      'expo.modules.quickactions.ExpoQuickActionsModule',
    ];
    file.contents = AndroidConfig.CodeMod.addImports(file.contents, imports, false);
    file.contents = insertCode(file.contents, {
      tag: 'shortcut-launch',
      anchor: /\/\/ Set the theme/,
      code: `
    // A recreated activity receives its first intent again.
    if (savedInstanceState == null) convertShortcutToLink(intent)
`,
    });
    file.contents = insertCode(file.contents, {
      tag: 'shortcut-links',
      anchor: /override fun onCreate\(/,
      code: `
  private fun convertShortcutToLink(intent: Intent) {
    // Recents repeats the intent that started the task.
    if ((intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) return
    val shortcut = ExpoQuickActionsModule.convertShortcutIntent(intent) ?: return
    val token = shortcut.params?.get("token")
    val pressedAtMs = System.currentTimeMillis()
    val link = "${config.scheme}://shortcut?id=\${shortcut.id}&token=$token&pressedAtMs=$pressedAtMs"
    intent.action = Intent.ACTION_VIEW
    intent.data = Uri.parse(link)
  }

  override fun onNewIntent(intent: Intent) {
    convertShortcutToLink(intent)
    // React Native drops a link's event while JavaScript starts, and then reads this intent.
    setIntent(intent)
    super.onNewIntent(intent)
  }
`,
    });
    return modConfig;
  });
}

/**
 * Delivers each press of a launcher shortcut as a link that never leaves the process, and that
 * expo-linking keeps until src/adapters/launcher-shortcuts.ts reads it. expo-quick-actions itself
 * loses a press that connects an iOS scene, or that starts a second activity in an Android process.
 */
export default function withShortcutLinks(config: ExpoConfig): ExpoConfig {
  return withPlugins(config, [withIosShortcutLinks, withAndroidShortcutLinks]);
}
