import Notice from "../../components/Notice.js";

/** What is odd about a proposal but does not stop it, and what makes it impossible. */
export default function Cautions({ review }) {
  return (
    <>
      <Notice tone="danger" message={review.error} />
      <Notice icon="alert-circle-outline" message={review.cautions.join(" ")} />
    </>
  );
}
