import { useState } from "react";
import { StyleSheet } from "react-native";

import Avatar from "../../components/Avatar.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import EmptyState from "../../components/EmptyState.js";
import Icon from "../../components/Icon.js";
import List from "../../components/List.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { RATINGS, reviewsNewestFirst } from "../../domain/presence/reviews.js";
import { formatDay } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useQuery } from "../../hooks/useRecords.js";
import { describeScore } from "./describeScore.js";
import ReplySheet from "./ReplySheet.js";

const Stars = ({ rating }) => (
  <Row accessible role="img" aria-label={`${rating} out of 5`} style={styles.stars}>
    {RATINGS.map((star) => (
      <Icon key={star} name={star <= rating ? "star" : "star-outline"} size={16} />
    ))}
  </Row>
);

function ClientReview({ review: { author, createdAt, rating, text, reply }, onReply }) {
  const business = useBusiness();
  return (
    <Card>
      <ListRow
        leading={<Avatar name={author} />}
        title={author}
        subtitle={formatDay(createdAt, business, "D MMMM YYYY")}
        trailing={<Stars rating={rating} />}
        style={styles.author}
      />
      {text ? <Text>{text}</Text> : null}
      <Notice icon="return-down-forward-outline" message={reply} />
      <Button compact variant="secondary" title={reply ? "Edit reply" : "Reply"} onPress={onReply} />
    </Card>
  );
}

export default function ClientReviewsScreen() {
  const business = useBusiness();
  const reviews = useQuery(reviewsNewestFirst);
  const [replyingTo, setReplyingTo] = useState(null);

  return (
    <Page title="Reviews" scroll={false}>
      <List
        items={reviews}
        header={reviews.length ? <Notice icon="star" message={describeScore(business)} /> : null}
        renderItem={(review) => <ClientReview review={review} onReply={() => setReplyingTo(review)} />}
        empty={
          <EmptyState
            icon="star-outline"
            title="No reviews yet"
            message="Clients are asked for one after a visit, while Review request is on in Marketing."
          />
        }
      />
      {replyingTo && <ReplySheet review={replyingTo} onClose={() => setReplyingTo(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  author: { paddingVertical: 0, minHeight: 0 },
  stars: { gap: 1 },
});
