import {
  commentPageSchema,
  commentSchema,
  idParamsSchema,
  newCommentSchema,
  type IdParams,
  type NewComment,
  type Page,
  type PostComment,
} from '@dinfa/core';
import { Body, Controller, Delete, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { OptionalSession, UserId } from '../../accounts/auth.decorators';
import { pageQuerySchema, type PageQuery } from '../../http/paging';
import { CommentsService } from './comments.service';

@Controller()
export class CommentsController {
  constructor(private readonly comments: CommentsService) {}

  @Get('posts/:id/comments')
  @OptionalSession()
  @ApiOkResponse({ standardSchema: commentPageSchema })
  listComments(
    @UserId() viewerId: string | null,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<PostComment>> {
    return this.comments.listComments(viewerId, id, cursor);
  }

  @Post('posts/:id/comments')
  @ApiCreatedResponse({ standardSchema: commentSchema })
  createComment(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: newCommentSchema }) comment: NewComment,
  ): Promise<PostComment> {
    return this.comments.createComment(userId, id, comment);
  }

  @Delete('comments/:id')
  @HttpCode(204)
  deleteComment(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.comments.deleteComment(userId, id);
  }
}
