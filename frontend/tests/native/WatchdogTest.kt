package app.swipestudy.overlay

private val fine = Conditions(displayOn = true, locked = false, serviceConnected = true, overlayAllowed = true)

private fun test(name: String, passes: (Watchdog) -> Boolean) {
  check(passes(Watchdog())) { "Failed: $name" }
  println("ok $name")
}

/** Ticks with no answer, as the session does, and says when the windows go. */
private fun silentMsUntilRemoval(watchdog: Watchdog): Long? = (1..60).firstOrNull {
  watchdog.onTick()
  !watchdog.allowsWindows(fine)
}?.times(TICK_MS)

fun main() {
  test("windows stay for as long as JavaScript answers") { watchdog ->
    (1..10_000).all {
      watchdog.onTick()
      watchdog.allowsWindows(fine).also { watchdog.onAnswer() }
    }
  }
  test("JavaScript stops answering in a break: the windows go after 5 s") { silentMsUntilRemoval(it) == 5000L }
  test("a late answer earns the whole 5 s again") { watchdog ->
    repeat(4) { watchdog.onTick() }
    watchdog.onAnswer()
    silentMsUntilRemoval(watchdog) == 5000L
  }
  test("windows are allowed again once JavaScript is back") { watchdog ->
    silentMsUntilRemoval(watchdog)
    watchdog.onAnswer()
    watchdog.allowsWindows(fine)
  }
  test("no window while the display is off") { !it.allowsWindows(fine.copy(displayOn = false)) }
  test("no window while the display is on but locked") { !it.allowsWindows(fine.copy(locked = true)) }
  test("no window once the service unbinds") { !it.allowsWindows(fine.copy(serviceConnected = false)) }
  test("no window once the permission goes") { !it.allowsWindows(fine.copy(overlayAllowed = false)) }
}
