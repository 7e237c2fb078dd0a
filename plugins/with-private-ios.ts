import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// expo-sqlite keeps its files in Documents/SQLite. The mark on a folder covers all inside it.
const NO_BACKUP = `    var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var unbacked = URLResourceValues()
    unbacked.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(unbacked)`;

// iOS takes the switcher's picture on entering the background. A picker or the paste prompt only
// makes the app inactive, so neither brings the cover up, and no screen under it unmounts.
const SWITCHER_COVER = `  private var switcherCover: UIView?

  public override func applicationDidEnterBackground(_ application: UIApplication) {
    super.applicationDidEnterBackground(application)
    let splash = UIStoryboard(name: "SplashScreen", bundle: nil).instantiateInitialViewController()
    guard switcherCover == nil, let window = window, let cover = splash?.view else { return }
    cover.frame = window.bounds
    window.addSubview(cover)
    switcherCover = cover
  }

  public override func applicationWillEnterForeground(_ application: UIApplication) {
    super.applicationWillEnterForeground(application)
    switcherCover?.removeFromSuperview()
    switcherCover = nil
  }`;

/** Each goes above its anchor. Prebuild fails if a new template lacks one. */
const INSERTIONS = [
	{ tag: 'no-backup', newSrc: NO_BACKUP, anchor: /let delegate = ReactNativeDelegate\(\)/ },
	{ tag: 'switcher-cover', newSrc: SWITCHER_COVER, anchor: /\/\/ Linking API/ },
];

/** Keeps the budget out of iCloud, of backups to a computer and of the app switcher. */
const withPrivateIos: ConfigPlugin = (config) =>
	withAppDelegate(config, (mod) => {
		mod.modResults.contents = INSERTIONS.reduce(
			(src, insertion) =>
				CodeGenerator.mergeContents({ ...insertion, src, offset: 0, comment: '//' })
					.contents,
			mod.modResults.contents
		);
		return mod;
	});

export default withPrivateIos;
