import JoinedSheet from "../screens/auth/JoinedSheet.js";

/** What runs, or may appear, over any screen while a member is signed in. */
export default function BackgroundWork() {
  return (
    <>
      <JoinedSheet />
    </>
  );
}
